import type { thermometer as en } from "../en/thermometer.ts";

export const thermometer: typeof en = {
  title: "Termómetro",
  serial: "Número de serie {{serial}}",
  battery: "Batería {{level}}",
  lowBattery: "Queda poca batería. Cámbiala antes del próximo control.",
  reconnect: "Reconectar",
  status: { connected: "Conectado", connecting: "Conectando", disconnected: "Desconectado" },
  signal: { strong: "Señal fuerte", fair: "Señal media", weak: "Señal débil" },
  nearby: {
    title: "Termómetros cercanos",
    how: "Enciende el tuyo, acércalo a este teléfono y tócalo en la lista.",
    others: "Otros cercanos",
    replace: "Toca uno para usarlo en su lugar.",
    searching: "Buscando termómetros",
    missing: "¿No ves el tuyo?",
    help: "Pulsa su botón para activarlo y comprueba que no esté conectado a otro teléfono. En Android 11 y anteriores, también hay que activar la ubicación.",
  },
  pairFailed: {
    title: "No se emparejó",
    text: "Comprueba que esté encendido y cerca, y vuelve a tocarlo.",
  },
  faulty: {
    title: "No envía temperaturas",
    text: "Apágalo y vuelve a encenderlo. Mientras tanto, puedes anotar las temperaturas a mano.",
  },
  forget: {
    action: "Desemparejar",
    title: "¿Desemparejar este termómetro?",
    text: "Hasta que emparejes uno, las temperaturas se anotan a mano y necesitan la aprobación de un encargado.",
  },
  bluetooth: {
    denied: {
      title: "Sin acceso a Bluetooth",
      text: "Holdline solo usa Bluetooth para leer tu termómetro. Permítelo en Ajustes y vuelve aquí.",
    },
    off: {
      title: "Bluetooth está desactivado",
      text: "Activa Bluetooth en este teléfono para que Holdline pueda conectarse a tu termómetro.",
    },
    unsupported: {
      title: "Este dispositivo no tiene Bluetooth LE",
      text: "Usa el termómetro con otro teléfono. En este, las temperaturas se anotan a mano.",
    },
  },
  reasons: {
    disconnected: "El termómetro está desconectado.",
    no_reading: "El termómetro no envió una temperatura nueva. Vuelve a capturar o pulsa su botón.",
  },
};
