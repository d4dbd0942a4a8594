import type { team as en } from "../en/team.ts";

export const team: typeof en = {
  title: "Equipo",
  you: "{{name}} (tú)",
  role: "Rol",
  duties: {
    crew: "Toma las temperaturas",
    manager: "Configura, aprueba y recibe alertas",
    franchisee: "Consulta registros e informes",
  },
  addCrew: {
    title: "Añadir al equipo",
    caption: "Entrará con un PIN en un dispositivo compartido.",
    name: "Nombre",
    taken: "Alguien del equipo ya se llama así. Añade una inicial.",
  },
  pin: {
    badge: "PIN",
    new: "Nuevo PIN",
    replaces: "El PIN anterior de {{name}} dejará de funcionar.",
    label: "PIN de {{length}} dígitos",
    hint: "Déjalo vacío para generar uno al azar.",
    invalid: "Escribe {{length}} dígitos o déjalo vacío.",
    given:
      "{{name}} entra con este PIN en los dispositivos compartidos del restaurante. No se volverá a mostrar.",
  },
  invite: {
    title: "Invitar con un código",
    caption: "Para quien usa su propio teléfono.",
    create: "Crear código",
    how: "La persona crea una cuenta en Holdline, toca «Tengo un código de invitación» y lo introduce. Sirve una vez, hasta el {{when}}, y no se volverá a mostrar.",
    open: "Invitaciones pendientes",
    expires: "Caduca el {{when}}",
    revoke: "Anular invitación",
  },
  remove: {
    action: "Quitar del equipo",
    question: "¿Quitar a {{name}}?",
    text: "Perderá el acceso a este restaurante. Sus lecturas siguen en el registro.",
  },
  devices: {
    title: "Dispositivos",
    shared: "Dispositivos compartidos",
    personal: "Teléfonos personales",
    none: "Aún no hay dispositivos compartidos",
    noneText:
      "Vincula el teléfono o la tableta de la cocina y el equipo podrá entrar con un PIN, incluso sin conexión.",
    link: "Vincular este dispositivo",
    linkText:
      "El equipo entrará en él con su PIN. Avisa de cada control y vuelve a pedir el PIN tras {{idle}} sin uso.",
    linkConfirm: "Vincular",
    linkedElsewhere: "Este dispositivo está vinculado a {{name}}.",
    name: "Nombre del dispositivo",
    thisOne: "Este dispositivo",
    synced: "Sincronizado {{ago}}",
    ownPin: "Elige tu propio PIN",
    crewPins: "Da un PIN a tu equipo",
    unlink: "Desvincular",
    unlinkQuestion: "¿Desvincular {{name}}?",
    unlinkText:
      "Los PIN dejarán de funcionar en él. El trabajo que aún no haya enviado llegará igualmente, para que lo acepte un encargado.",
  },
  reasons: {
    device_not_linked: "Este dispositivo ya no está vinculado a un restaurante.",
    device_linked_elsewhere:
      "Este dispositivo está vinculado a otro restaurante. Desvincúlalo allí primero.",
    unknown_invite: "Ese código es incorrecto, ya se usó o caducó. Pide otro.",
    already_member: "Ya formas parte del equipo de este restaurante.",
    pin_taken: "Ese PIN no está disponible. Elige otro.",
    own_role: "No puedes cambiar tu propio rol.",
    last_in_charge: "No quedaría nadie a cargo del restaurante. Invita antes a otro encargado.",
    needs_account: "Un franquiciado necesita su propia cuenta. Invítalo con un código.",
    team_full: "Un restaurante puede tener como máximo {{max}} miembros.",
  },
};
