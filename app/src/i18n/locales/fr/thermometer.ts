import type { thermometer as en } from "../en/thermometer.ts";

export const thermometer: typeof en = {
  title: "Thermomètre",
  serial: "Numéro de série {{serial}}",
  battery: "Pile {{level}}",
  lowBattery: "La pile est faible. Changez-la avant le prochain contrôle.",
  reconnect: "Reconnecter",
  status: { connected: "Connecté", connecting: "Connexion", disconnected: "Déconnecté" },
  signal: { strong: "Signal fort", fair: "Signal moyen", weak: "Signal faible" },
  nearby: {
    title: "Thermomètres à proximité",
    how: "Allumez le vôtre, approchez-le du téléphone et touchez son nom.",
    others: "Autres à proximité",
    replace: "Touchez-en un pour l’utiliser à la place.",
    searching: "Recherche de thermomètres",
    missing: "Le vôtre n’apparaît pas\u00a0?",
    help: "Appuyez sur son bouton pour le réveiller et vérifiez qu’aucun autre téléphone n’y est connecté. Jusqu’à Android 11, la localisation doit aussi être activée.",
  },
  pairFailed: {
    title: "L’association a échoué",
    text: "Vérifiez qu’il est allumé et tout près, puis réessayez.",
  },
  faulty: {
    title: "Il n’envoie pas de température",
    text: "Éteignez-le, puis rallumez-le. En attendant, vous pouvez saisir les températures à la main.",
  },
  forget: {
    action: "Dissocier",
    title: "Dissocier ce thermomètre\u00a0?",
    text: "Sans thermomètre associé, les températures se saisissent à la main et doivent être approuvées par un responsable.",
  },
  bluetooth: {
    denied: {
      title: "L’accès au Bluetooth est refusé",
      text: "Holdline n’utilise le Bluetooth que pour lire votre thermomètre. Autorisez-le dans les réglages, puis revenez ici.",
    },
    off: {
      title: "Le Bluetooth est désactivé",
      text: "Activez le Bluetooth sur ce téléphone pour que Holdline puisse joindre votre thermomètre.",
    },
    unsupported: {
      title: "Cet appareil n’a pas le Bluetooth LE",
      text: "Utilisez le thermomètre avec un autre téléphone. Sur celui-ci, les températures se saisissent à la main.",
    },
  },
  reasons: {
    disconnected: "Le thermomètre est déconnecté.",
    no_reading:
      "Le thermomètre n’a pas envoyé de nouvelle température. Recommencez ou appuyez sur son bouton.",
  },
};
