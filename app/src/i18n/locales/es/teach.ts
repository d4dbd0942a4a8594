import type { teach as en } from "../en/teach.ts";

export const teach: typeof en = {
  title: "Enseñar a la cámara",
  aim: "Llena el cuadro con el alimento",
  takePhoto: "Tomar foto",
  progress: "Qué tan bien se reconoce",
  familiarity: {
    name_only: "Solo por su nombre",
    learning: "Aprendiendo",
    well_known: "Bien conocido",
  },
  advice: {
    name_only: "Tómale unas fotos tal como está en la línea.",
    learning: "Agrega algunas más: otro ángulo, la bandeja llena, casi vacía.",
    well_known: "Sigue aprendiendo con cada lectura que confirma el equipo.",
  },
  photos_one: "{{count}} foto",
  photos_other: "{{count}} fotos",
  newestKept: "Con el tiempo, las nuevas reemplazan a las más antiguas.",
  source: { reading: "De una lectura", taught: "Agregada aquí" },
  standing: { waiting: "Aún sin aprender", doubtful: "No coincide, se ignora" },
  remove: {
    label: "Quitar la foto del {{when}}",
    title: "¿Quitar esta foto?",
    taught: "La cámara dejará de usarla para reconocer este producto.",
    reading: "La cámara dejará de usarla. La lectura conserva su foto en el registro.",
  },
  off: {
    title: "El reconocimiento está desactivado",
    text: "El equipo elige de la lista. Las fotos se guardan y se aprenderán cuando se active en este servidor.",
  },
  reasons: {
    recognition_unavailable: "El reconocimiento no está disponible. Elige de la lista.",
    recognition_busy: "El reconocimiento está ocupado. Elige de la lista.",
  },
};
