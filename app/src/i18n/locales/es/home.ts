import type { home as en } from "../en/home.ts";

export const home: typeof en = {
  start: "Empezar el control",
  resume: "Continuar el control",
  switchRestaurant: "Cambiar de restaurante",
  switchPerson: "Cambiar de persona",
  today: {
    title: "Controles hechos hoy",
    onTime: "{{percent}} a tiempo por ahora",
    due: "Pendientes",
    overdue: "Vencidos",
    completed: "Hechos",
  },
  extra: "Extra",
  products_one: "{{count}} producto",
  products_other: "{{count}} productos",
  thermometer: {
    unpaired: "Vincular un termómetro",
    connecting: "Conectando el termómetro…",
    connected: "Termómetro conectado",
    disconnected: "Termómetro desconectado",
  },
  area: {
    noProducts: "Aún no hay productos",
    noSchedule: "Sin horario",
    noneToday: "Nada previsto hoy",
    addProducts: "Añadir productos",
  },
  noCrew: {
    title: "Añade a tu equipo",
    text: "Dales un PIN para un dispositivo compartido o invítalos en sus teléfonos.",
  },
  closed: "Hoy está cerrado. No hay controles previstos.",
  nothingDue: {
    title: "Nada pendiente ahora",
    next: "Siguiente: {{session}}",
    text: "Puedes hacer un control extra. Queda registrado, pero no cuenta para el cumplimiento.",
  },
  empty: {
    title: "Aún no hay áreas",
    manager:
      "Un área es un lugar donde se mide la comida, como la línea caliente o la cámara fría.",
    crew: "Un encargado añade las áreas y sus horarios en Configuración.",
    franchisee: "Un encargado configura las áreas, los productos y los horarios.",
    addArea: "Añadir área",
    inviteManager: "Invitar a un encargado",
  },
};
