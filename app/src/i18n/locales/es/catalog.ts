import type { catalog as en } from "../en/catalog.ts";

export const catalog: typeof en = {
  search: "Buscar por nombre o SKU",
  count_one: "{{count}} artículo",
  count_other: "{{count, number}} artículos",
  selectAll: "Marcar todo",
  selectNone: "Desmarcar todo",
  empty: "El catálogo está vacío",
  emptyText:
    "Importa tus artículos y añádelos a las áreas con unos toques. También puedes añadir productos a mano en cada área.",
  noMatch: "Sin resultados",
  noMatchText: "Los proveedores suelen abreviar los nombres. Prueba con menos letras.",
  inventory: {
    link: "Vincular inventario",
    caption: "Sus productos llenan el catálogo",
    accountId: "ID de la cuenta",
    key: "Clave de acceso",
    keyHint: "Se guarda cifrada y no se vuelve a mostrar.",
    submit: "Vincular cuenta",
    linked: "Cuenta de inventario",
    updated: "Actualizado el {{when}}",
    daily:
      "El catálogo se actualiza con esta cuenta una vez al día. Los productos de tus áreas no cambian.",
    refresh: "Actualizar ahora",
    refreshed: "El catálogo está al día",
    failed: "No se actualizó. No se quitó nada.",
    change: "Cambiar cuenta o clave",
    unlink: "Desvincular",
    unlinkQuestion: "¿Desvincular esta cuenta?",
    unlinkText: "Sus artículos salen del catálogo. Los productos de tus áreas se conservan.",
  },
  guide: {
    import: "Importar guía de pedido",
    caption: "Archivo CSV o Excel de un proveedor",
    reading: "Leyendo el archivo…",
    title: "Guía de pedido",
    hint: "Marca los alimentos cuya temperatura controlas.",
    skipped_one: "Se omitió {{count}} fila sin SKU o sin nombre",
    skipped_other: "Se omitieron {{count, number}} filas sin SKU o sin nombre",
    known_one: "{{count}} artículo ya está en el catálogo.",
    known_other: "{{count, number}} artículos ya están en el catálogo.",
    allKnown: "Todos sus artículos ya están en el catálogo",
    choose: "Marca qué guardar",
    keep_one: "Guardar {{count}} artículo",
    keep_other: "Guardar {{count, number}} artículos",
    kept_one: "{{count}} artículo añadido al catálogo",
    kept_other: "{{count, number}} artículos añadidos al catálogo",
    leaveText: "Los artículos que marcaste aún no están en el catálogo.",
  },
  add: {
    choose: "Marca qué añadir",
    action_one: "Añadir {{count}} artículo",
    action_other: "Añadir {{count, number}} artículos",
    title: "Añadir a un área",
    to: "Añadir a {{area}}",
    holdingHint: "Esto fija el límite de temperatura.",
    limits: "{{limits}}. Puedes cambiarlo en cada producto.",
    noAreas: "Añade un área en Configuración y vuelve aquí.",
    tooMany: "Añade como máximo {{max}} artículos a la vez.",
    done: "Añadido a {{area}}",
  },
  remove: {
    action: "Quitar del catálogo",
    question_one: "¿Quitar {{count}} artículo?",
    question_other: "¿Quitar {{count, number}} artículos?",
    text: "Solo salen del catálogo los artículos de guías de pedido. Los productos de tus áreas se conservan.",
  },
  reasons: {
    catalog_full: "Un catálogo admite como máximo 20\u00a0000 artículos.",
    inventory_not_offered: "Este servidor no está conectado al servicio de inventario.",
    inventory_refused:
      "El servicio de inventario no aceptó el ID o la clave. Vuelve a escribirlos.",
    inventory_unavailable: "El servicio de inventario no responde bien. Inténtalo más tarde.",
    inventory_empty: "La cuenta de inventario no tiene productos.",
    guide_unreadable: "No se puede leer este archivo. Guárdalo como CSV o .xlsx, sin contraseña.",
    guide_too_large:
      "El archivo es demasiado grande. Redúcelo a 20\u00a0000 artículos y 8\u00a0MB, y borra las hojas y columnas que no necesites.",
    guide_empty: "Ninguna fila del archivo tiene SKU y nombre.",
    guide_needs_columns:
      "El archivo necesita una fila de encabezados, con «SKU» sobre los códigos y «Nombre» sobre los nombres.",
    guide_needs_sku: "No está claro qué columna tiene los códigos. Titula esa, y solo esa, «SKU».",
    guide_needs_name:
      "No está claro qué columna tiene los nombres. Titula esa, y solo esa, «Nombre del producto».",
    guide_row_broken:
      "A la fila {{row}} le sobran unas comillas o un separador. Corrígela y reintenta.",
    guide_row_too_long:
      "La fila {{row}} es demasiado larga. Un SKU admite 40 caracteres y un nombre, 120.",
    guide_sku_rounded:
      "Una hoja de cálculo redondeó el SKU de la fila {{row}}, como en 1,2E+11. Usa el archivo original del proveedor.",
  },
};
