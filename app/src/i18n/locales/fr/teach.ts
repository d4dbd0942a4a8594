import type { teach as en } from "../en/teach.ts";

export const teach: typeof en = {
  title: "Apprendre le produit",
  aim: "Cadrez l’aliment de près",
  takePhoto: "Prendre une photo",
  progress: "Niveau de reconnaissance",
  familiarity: {
    name_only: "Connu de nom",
    learning: "En apprentissage",
    well_known: "Bien connu",
  },
  advice: {
    name_only: "Prenez quelques photos du produit tel qu’il est servi.",
    learning: "Ajoutez-en d’autres\u00a0: autre angle, bac plein, bac entamé.",
    well_known: "L’apprentissage continue à chaque relevé confirmé par l’équipe.",
  },
  photos_one: "{{count}} photo",
  photos_other: "{{count}} photos",
  newestKept: "Peu à peu, les nouvelles remplacent les anciennes.",
  source: { reading: "Issue d’un relevé", taught: "Ajoutée ici" },
  standing: { waiting: "Pas encore apprise", doubtful: "Différente, ignorée" },
  remove: {
    label: "Retirer la photo du {{when}}",
    title: "Retirer cette photo\u00a0?",
    taught: "Elle ne servira plus à reconnaître ce produit.",
    reading: "La caméra ne s’en servira plus. Le relevé garde sa photo dans le registre.",
  },
  off: {
    title: "La reconnaissance est désactivée",
    text: "L’équipe choisit dans la liste. Les photos sont conservées et seront apprises dès son activation sur ce serveur.",
  },
  reasons: {
    recognition_unavailable: "La reconnaissance est indisponible. Choisissez dans la liste.",
    recognition_busy: "La reconnaissance est occupée. Choisissez dans la liste.",
  },
};
