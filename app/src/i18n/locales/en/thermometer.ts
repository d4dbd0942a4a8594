export const thermometer = {
  title: "Thermometer",
  serial: "Serial number {{serial}}",
  battery: "Battery {{level}}",
  lowBattery: "The battery is low. Change it before the next session.",
  reconnect: "Reconnect",
  status: { connected: "Connected", connecting: "Connecting", disconnected: "Disconnected" },
  signal: { strong: "Strong signal", fair: "Fair signal", weak: "Weak signal" },
  nearby: {
    title: "Nearby thermometers",
    how: "Switch yours on, hold it beside this phone, and tap it.",
    others: "Others nearby",
    replace: "Tap one to use it instead.",
    searching: "Looking for thermometers",
    missing: "Don’t see yours?",
    help: "Press its button to wake it, and check that no other phone is connected to it. On Android 11 and earlier, Location must be on too.",
  },
  pairFailed: {
    title: "It didn’t pair",
    text: "Check that it’s on and close by, then tap it again.",
  },
  faulty: {
    title: "It isn’t sending temperatures",
    text: "Switch it off and on again. Until it works, you can enter temperatures by hand.",
  },
  forget: {
    action: "Unpair",
    title: "Unpair this thermometer?",
    text: "Until you pair one again, temperatures are entered by hand and need a manager’s approval.",
  },
  bluetooth: {
    denied: {
      title: "Bluetooth access is off",
      text: "Holdline uses Bluetooth only to read your thermometer. Allow it in Settings, then come back here.",
    },
    off: {
      title: "Bluetooth is off",
      text: "Turn on Bluetooth on this phone so that Holdline can reach your thermometer.",
    },
    unsupported: {
      title: "This device has no Bluetooth LE",
      text: "Use the thermometer with another phone. On this one, temperatures are entered by hand.",
    },
  },
  reasons: {
    disconnected: "The thermometer is disconnected.",
    no_reading: "The thermometer sent no new temperature. Capture again, or press its button.",
  },
};
