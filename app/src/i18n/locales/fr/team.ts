import type { team as en } from "../en/team.ts";

export const team: typeof en = {
  title: "Équipe",
  you: "{{name}} (vous)",
  role: "Rôle",
  duties: {
    crew: "Relève les températures",
    manager: "Configure, approuve et reçoit les alertes",
    franchisee: "Consulte les relevés et les rapports",
  },
  addCrew: {
    title: "Ajouter un équipier",
    caption: "Connexion par code PIN sur un appareil partagé.",
    name: "Nom",
    taken: "Quelqu’un de l’équipe porte ce nom. Ajoutez une initiale.",
  },
  pin: {
    badge: "PIN",
    new: "Nouveau code PIN",
    replaces: "L’ancien code de {{name}} ne fonctionnera plus.",
    label: "Code PIN à {{length}} chiffres",
    hint: "Laissez vide pour en obtenir un au hasard.",
    invalid: "Saisissez {{length}} chiffres ou laissez vide.",
    given:
      "{{name}} se connecte avec ce code sur les appareils partagés du restaurant. Il ne sera plus affiché.",
  },
  invite: {
    title: "Inviter avec un code",
    caption: "Pour une personne qui utilise son téléphone.",
    create: "Créer le code",
    how: "La personne crée un compte Holdline, touche «\u00a0J’ai un code d’invitation\u00a0» et le saisit. Il est valable une fois, jusqu’au {{when}}, et ne sera plus affiché.",
    open: "Invitations en attente",
    expires: "Expire le {{when}}",
    revoke: "Annuler l’invitation",
  },
  remove: {
    action: "Retirer de l’équipe",
    question: "Retirer {{name}}\u00a0?",
    text: "Cette personne n’aura plus accès au restaurant. Ses mesures restent dans le relevé.",
  },
  devices: {
    title: "Appareils",
    shared: "Appareils partagés",
    personal: "Téléphones personnels",
    none: "Aucun appareil partagé",
    noneText:
      "Liez le téléphone ou la tablette de la cuisine\u00a0: l’équipe s’y connectera par code PIN, même hors ligne.",
    link: "Lier cet appareil",
    linkText:
      "L’équipe s’y connectera par code PIN. Il sonne à chaque contrôle et redemande le code après {{idle}} d’inactivité.",
    linkConfirm: "Lier",
    linkedElsewhere: "Cet appareil est lié à {{name}}.",
    name: "Nom de l’appareil",
    thisOne: "Cet appareil",
    synced: "Synchronisé {{ago}}",
    ownPin: "Choisissez votre code PIN",
    crewPins: "Donnez un code PIN à vos équipiers",
    unlink: "Délier",
    unlinkQuestion: "Délier {{name}}\u00a0?",
    unlinkText:
      "Les codes PIN n’y fonctionneront plus. Le travail non envoyé arrivera quand même, et un responsable devra l’accepter.",
  },
  reasons: {
    device_not_linked: "Cet appareil n’est plus lié à un restaurant.",
    device_linked_elsewhere: "Cet appareil est lié à un autre restaurant. Déliez-le d’abord.",
    unknown_invite: "Ce code est incorrect, déjà utilisé ou expiré. Demandez-en un autre.",
    already_member: "Vous faites déjà partie de l’équipe de ce restaurant.",
    pin_taken: "Ce code PIN n’est pas disponible. Choisissez-en un autre.",
    own_role: "Vous ne pouvez pas changer votre propre rôle.",
    last_in_charge:
      "Plus personne ne gérerait le restaurant. Invitez d’abord un autre responsable.",
    needs_account: "Un franchisé doit avoir son propre compte. Invitez-le avec un code.",
    team_full: "Un restaurant peut compter {{max}} membres au plus.",
  },
};
