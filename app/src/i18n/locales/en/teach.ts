export const teach = {
  title: "Teach the camera",
  aim: "Fill the frame with the food",
  takePhoto: "Take photo",
  progress: "How well it is known",
  familiarity: { name_only: "Known by name", learning: "Still learning", well_known: "Well known" },
  advice: {
    name_only: "Take a few photos of it as it sits on the line.",
    learning: "Add a few more: another angle, a full pan, a low one.",
    well_known: "It keeps learning from each reading that the crew confirm.",
  },
  photos_one: "{{count}} photo",
  photos_other: "{{count}} photos",
  newestKept: "In time, new photos replace the oldest.",
  source: { reading: "From a reading", taught: "Added here" },
  standing: { waiting: "Not learned yet", doubtful: "Doesn’t match, ignored" },
  remove: {
    label: "Remove the photo of {{when}}",
    title: "Remove this photo?",
    taught: "The camera will stop using it to recognize this product.",
    reading: "The camera will stop using it. The reading keeps its photo in the log.",
  },
  off: {
    title: "Food recognition is off",
    text: "Crew pick from the list. Photos are kept, and learned once it is turned on for this server.",
  },
  reasons: {
    recognition_unavailable: "Food recognition isn’t available. Pick from the list.",
    recognition_busy: "Food recognition is busy. Pick from the list.",
  },
};
