import type { catalog as en } from "../en/catalog.ts";

export const catalog: typeof en = {
  search: "Nom ou référence",
  count_one: "{{count}} article",
  count_other: "{{count, number}} articles",
  selectAll: "Tout cocher",
  selectNone: "Tout décocher",
  empty: "Le catalogue est vide",
  emptyText:
    "Importez vos articles, puis ajoutez-les aux zones en quelques gestes. Vous pouvez aussi saisir des produits dans chaque zone.",
  noMatch: "Aucun résultat",
  noMatchText: "Les fournisseurs abrègent souvent les noms. Essayez avec moins de lettres.",
  inventory: {
    link: "Associer l’inventaire",
    caption: "Ses produits alimentent le catalogue",
    accountId: "Identifiant du compte",
    key: "Clé d’accès",
    keyHint: "Elle est conservée chiffrée et ne sera plus affichée.",
    submit: "Associer le compte",
    linked: "Compte d’inventaire",
    updated: "Actualisé le {{when}}",
    daily:
      "Le catalogue suit ce compte une fois par jour. Les produits de vos zones ne changent pas.",
    refresh: "Actualiser",
    refreshed: "Le catalogue est à jour",
    failed: "Non actualisé. Rien n’a été retiré.",
    change: "Changer de compte ou de clé",
    unlink: "Dissocier",
    unlinkQuestion: "Dissocier ce compte\u00a0?",
    unlinkText: "Ses articles quittent le catalogue. Les produits de vos zones restent.",
  },
  guide: {
    import: "Importer un guide de commande",
    caption: "Fichier CSV ou Excel d’un fournisseur",
    reading: "Lecture du fichier…",
    title: "Guide de commande",
    hint: "Cochez les aliments dont vous contrôlez la température.",
    skipped_one: "{{count}} ligne sans référence ou sans nom a été ignorée",
    skipped_other: "{{count, number}} lignes sans référence ou sans nom ont été ignorées",
    known_one: "{{count}} article est déjà au catalogue.",
    known_other: "{{count, number}} articles sont déjà au catalogue.",
    allKnown: "Tous ses articles sont déjà au catalogue",
    choose: "Cochez les articles à garder",
    keep_one: "Garder {{count}} article",
    keep_other: "Garder {{count, number}} articles",
    kept_one: "{{count}} article ajouté au catalogue",
    kept_other: "{{count, number}} articles ajoutés au catalogue",
    leaveText: "Les articles cochés ne sont pas encore au catalogue.",
  },
  add: {
    choose: "Cochez les articles à ajouter",
    action_one: "Ajouter {{count}} article",
    action_other: "Ajouter {{count, number}} articles",
    title: "Ajouter à une zone",
    to: "Ajouter à {{area}}",
    holdingHint: "Ce choix fixe la limite de température.",
    limits: "{{limits}}. Modifiable pour chaque produit.",
    noAreas: "Ajoutez une zone dans Configuration, puis revenez ici.",
    tooMany: "Ajoutez au plus {{max}} articles à la fois.",
    done: "Ajouté à {{area}}",
  },
  remove: {
    action: "Retirer du catalogue",
    question_one: "Retirer {{count}} article\u00a0?",
    question_other: "Retirer {{count, number}} articles\u00a0?",
    text: "Seuls les articles des guides de commande quittent le catalogue. Les produits de vos zones restent.",
  },
  reasons: {
    catalog_full: "Un catalogue contient au plus 20\u00a0000 articles.",
    inventory_not_offered: "Ce serveur n’est pas relié au service d’inventaire.",
    inventory_refused:
      "Le service d’inventaire a refusé l’identifiant ou la clé. Saisissez-les à nouveau.",
    inventory_unavailable:
      "Le service d’inventaire ne répond pas correctement. Réessayez plus tard.",
    inventory_empty: "Le compte d’inventaire ne contient aucun produit.",
    guide_unreadable:
      "Ce fichier est illisible. Enregistrez-le en CSV ou en .xlsx, sans mot de passe.",
    guide_too_large:
      "Ce fichier est trop gros. Ramenez-le à 20\u00a0000 articles et 8\u00a0Mo, et supprimez les feuilles et colonnes inutiles.",
    guide_empty: "Aucune ligne de ce fichier n’a à la fois une référence et un nom.",
    guide_needs_columns:
      "Il faut une ligne d’en-tête, avec «\u00a0SKU\u00a0» au-dessus des références et «\u00a0Nom\u00a0» au-dessus des noms.",
    guide_needs_sku:
      "La colonne des références est introuvable ou ambiguë. Intitulez-la «\u00a0SKU\u00a0», et elle seule.",
    guide_needs_name:
      "La colonne des noms est introuvable ou ambiguë. Intitulez-la «\u00a0Nom du produit\u00a0», et elle seule.",
    guide_row_broken:
      "La ligne {{row}} a un guillemet ou un séparateur de trop. Corrigez-la et réessayez.",
    guide_row_too_long:
      "La ligne {{row}} est trop longue. Une référence a au plus 40 caractères, et un nom 120.",
    guide_sku_rounded:
      "Un tableur a arrondi la référence de la ligne {{row}}, comme dans 1,2E+11. Utilisez le fichier d’origine du fournisseur.",
  },
};
