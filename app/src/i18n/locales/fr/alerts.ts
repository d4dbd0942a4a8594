import type { alerts as en } from "../en/alerts.ts";

export const alerts: typeof en = {
  title: "Alertes",
  unread: "Nouveau",
  empty: {
    title: "Aucune alerte",
    text: "Les rappels et tout ce qui a été manqué seront conservés ici.",
  },
  line: "{{names}} : {{state}}",
  due: { title: "Contrôle de {{time}} à faire", by: "à terminer avant {{time}}" },
  done: "Contrôle de {{time}} effectué",
  grace: "Plus que {{minutes}} minutes pour le contrôle",
  backstop: {
    title: "Contrôle pas encore confirmé",
    text: "attendu avant {{time}}, et ce téléphone ne sait pas s’il a été fait",
  },
  retemp: { title: "Nouvelle mesure à faire", text: "à remesurer ou à jeter avant {{time}}" },
  missed: {
    title: "Contrôle de {{time}} manqué",
    notStarted: "non commencé",
    partlyDone: "{{done}} sur {{total}} de fait",
    notSubmitted: "{{done}} sur {{total}} de fait, mais non envoyé",
    awaitingRetemp: "mesuré à temps, mais une nouvelle mesure est attendue",
    deviceSilent: "l’appareil de la cuisine ne répond plus (dernier contact : {{since}})",
  },
  discard: {
    title: "À jeter : {{product}}",
    why: "le délai a expiré à {{time}} et personne n’a confirmé que le produit a été jeté",
    settled: "Réglé : {{product}}",
  },
  settled: {
    on_time: "fait à temps à {{time}} par {{name}}",
    late: "terminé en retard à {{time}} par {{name}}",
    discarded: "jeté à {{time}} par {{name}}",
    resolved: "nouvelle mesure conforme à {{time}}, prise à temps par {{name}}",
    voided: "mesure annulée à {{time}} par {{name}}",
  },
  digest: {
    title: "Bilan du {{date}}",
    missed_one: "{{count}} contrôle manqué",
    missed_many: "{{count}} de contrôles manqués",
    missed_other: "{{count}} contrôles manqués",
    unresolved_one: "{{count}} action corrective non résolue",
    unresolved_many: "{{count}} d’actions correctives non résolues",
    unresolved_other: "{{count}} actions correctives non résolues",
    dueAt: "Prévu à {{time}}",
    notDone: "Manqué",
    late: "En retard",
    open: "Non résolu",
  },
  support: { toCustomer: "{{name}}, de l’assistance, a répondu", toStaff: "Message de {{name}}" },
  test: {
    send: "Envoyer un test",
    title: "Alerte de test",
    text: "Les alertes arrivent sur ce téléphone.",
    arrived: "Le test est bien arrivé.",
    arrivedSilently:
      "Le test est arrivé dans l’app, mais sans sonner : les notifications sont désactivées.",
  },
  shift: {
    on: "Vous êtes en service",
    onText: "Vous recevez les rappels jusqu’à {{time}}.",
    off: "Vous n’êtes pas en service",
    offText: "Commencez votre service pour recevoir les rappels.",
    offManagerText: "Les contrôles manqués vous sont toujours signalés.",
    shared: "Appareil partagé",
    sharedText: "Il sonne à chaque contrôle, peu importe qui l’utilise.",
    franchisee: "Un bilan chaque matin",
    franchiseeText: "Il arrive si un contrôle a été manqué ou si une action reste à résoudre.",
    start: "Commencer mon service",
    end: "Terminer mon service",
  },
  permission: {
    ask: "Activez les rappels",
    off: "Les notifications sont désactivées",
    text: "Ce téléphone ne signalera ni les contrôles, ni les nouvelles mesures, ni les oublis.",
    allow: "Autoriser les notifications",
    settings: "Ouvrir les réglages",
    exact: "Faites sonner les rappels à l’heure",
    exactText:
      "Sans l’autorisation « Alarmes et rappels », Android peut retenir un rappel jusqu’à ce qu’il soit trop tard.",
  },
  channels: { loud: "Rappels et alertes", quiet: "Avis silencieux" },
  reasons: {
    test_lost:
      "Le serveur a envoyé le test, mais il n’est pas arrivé. Ce réseau bloque peut-être les alertes en direct. Les rappels programmés sonnent toujours.",
  },
};
