import type { home as en } from "../en/home.ts";

export const home: typeof en = {
  start: "Commencer le contrôle",
  resume: "Reprendre le contrôle",
  switchRestaurant: "Changer de restaurant",
  switchPerson: "Changer de personne",
  today: {
    title: "Contrôles faits aujourd’hui",
    onTime: "{{percent}} à l’heure jusqu’ici",
    due: "À faire",
    overdue: "En retard",
    completed: "Terminés",
  },
  extra: "En plus",
  products_one: "{{count}} produit",
  products_other: "{{count}} produits",
  thermometer: {
    unpaired: "Associer un thermomètre",
    connecting: "Connexion du thermomètre…",
    connected: "Thermomètre connecté",
    disconnected: "Thermomètre déconnecté",
  },
  area: {
    noProducts: "Pas encore de produits",
    noSchedule: "Sans horaire",
    noneToday: "Rien de prévu aujourd’hui",
    addProducts: "Ajouter des produits",
  },
  noCrew: {
    title: "Ajoutez votre équipe",
    text: "Donnez-leur un code PIN pour un appareil partagé, ou invitez-les sur leur téléphone.",
  },
  closed: "Fermé aujourd’hui. Aucun contrôle n’est prévu.",
  nothingDue: {
    title: "Rien à faire pour l’instant",
    next: "Prochain\u00a0: {{session}}",
    text: "Vous pouvez faire un contrôle en plus. Il est enregistré, mais ne compte pas dans la conformité.",
  },
  empty: {
    title: "Pas encore de zones",
    manager:
      "Une zone est un endroit où l’on mesure les aliments, comme la ligne chaude ou la chambre froide.",
    crew: "Un responsable ajoute les zones et leurs horaires dans Configuration.",
    franchisee: "Un responsable configure les zones, les produits et les horaires.",
    addArea: "Ajouter une zone",
    inviteManager: "Inviter un responsable",
  },
};
