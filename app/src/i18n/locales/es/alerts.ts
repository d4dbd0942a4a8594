import type { alerts as en } from "../en/alerts.ts";

export const alerts: typeof en = {
  title: "Alertas",
  unread: "Nueva",
  empty: {
    title: "No hay alertas",
    text: "Aquí se guardarán los recordatorios y todo lo que quede sin hacer.",
  },
  line: "{{names}}: {{state}}",
  due: { title: "Toca el control ({{time}})", by: "hora límite {{time}}" },
  done: "Control hecho ({{time}})",
  grace: "Quedan {{minutes}} minutos para el control",
  backstop: {
    title: "Control aún sin confirmar",
    text: "llegó la hora límite ({{time}}) y a este teléfono no le consta que se hiciera",
  },
  retemp: {
    title: "Hay que volver a medir",
    text: "vuelve a medir o desecha, hora límite {{time}}",
  },
  missed: {
    title: "Control omitido ({{time}})",
    notStarted: "sin empezar",
    partlyDone: "hecho {{done}} de {{total}}",
    notSubmitted: "hecho {{done}} de {{total}}, pero sin enviar",
    awaitingRetemp: "medido a tiempo, pero falta una nueva medición",
    deviceSilent: "el dispositivo de la cocina no da señales (último contacto: {{since}})",
  },
  discard: {
    title: "Hay que desechar: {{product}}",
    why: "se acabó el plazo ({{time}}) y nadie ha confirmado que se desechó",
    settled: "Resuelto: {{product}}",
  },
  settled: {
    on_time: "{{name}} lo hizo a tiempo ({{time}})",
    late: "{{name}} lo terminó tarde ({{time}})",
    discarded: "{{name}} lo desechó ({{time}})",
    resolved: "{{name}} volvió a medir a tiempo y estaba bien ({{time}})",
    voided: "{{name}} anuló la medición ({{time}})",
  },
  digest: {
    title: "Resumen del {{date}}",
    missed_one: "{{count}} control omitido",
    missed_many: "{{count}} de controles omitidos",
    missed_other: "{{count}} controles omitidos",
    unresolved_one: "{{count}} acción correctiva sin resolver",
    unresolved_many: "{{count}} de acciones correctivas sin resolver",
    unresolved_other: "{{count}} acciones correctivas sin resolver",
    dueAt: "Hora prevista: {{time}}",
    notDone: "Omitido",
    late: "Tarde",
    open: "Sin resolver",
  },
  support: { toCustomer: "{{name}}, de Soporte, ha respondido", toStaff: "Mensaje de {{name}}" },
  test: {
    send: "Enviar una prueba",
    title: "Alerta de prueba",
    text: "Las alertas llegan a este teléfono.",
    arrived: "La prueba ha llegado.",
    arrivedSilently:
      "La prueba llegó a la app, pero no sonó porque las notificaciones están desactivadas.",
  },
  shift: {
    on: "Estás de turno",
    onText: "Fin de los recordatorios: {{time}}",
    off: "No estás de turno",
    offText: "Empieza tu turno para recibir recordatorios.",
    offManagerText: "Te seguimos avisando de los controles omitidos.",
    shared: "Dispositivo compartido",
    sharedText: "Suena en cada control, lo use quien lo use.",
    franchisee: "Un resumen cada mañana",
    franchiseeText: "Llega si se omitió un control o queda comida sin resolver.",
    start: "Empezar mi turno",
    end: "Terminar mi turno",
  },
  permission: {
    ask: "Activa los recordatorios",
    off: "Las notificaciones están desactivadas",
    text: "Este teléfono no avisará de controles, nuevas mediciones ni omisiones.",
    allow: "Permitir notificaciones",
    settings: "Abrir Ajustes",
    exact: "Haz que los recordatorios suenen a su hora",
    exactText:
      "Sin el permiso «Alarmas y recordatorios», Android puede retener un aviso hasta que ya sea tarde.",
  },
  channels: { loud: "Recordatorios y alertas", quiet: "Avisos silenciosos" },
  reasons: {
    test_lost:
      "El servidor envió la prueba, pero no llegó. Puede que esta red bloquee las alertas en directo. Los recordatorios programados siguen sonando.",
  },
};
