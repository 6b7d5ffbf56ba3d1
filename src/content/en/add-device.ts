const restartSetupMode = 'Hold the device’s button for 5 seconds, until its light blinks blue.';
const ceilingPlacement = 'Best on the ceiling, at least 10 feet (3 m) from the stove.';

export const addDevice = {
  title: 'Add Device',
  progress: 'Step {{number}} of {{total}} · {{name}}',
  steps: { identity: 'Scan', wifi: 'Wi-Fi', name: 'Room', connection: 'Connect' },
  serialLabel: 'Serial {{serial}}',
  ownerOnly: {
    title: 'Only the owner adds devices',
    message: 'Ask the owner of {{home}} to add it. Its alarms will then reach your phone too.',
  },
  scan: {
    title: 'Scan the QR code',
    message: 'It’s on the back of the device.',
    torchOn: 'Turn on the flashlight',
    torchOff: 'Turn off the flashlight',
    checking: 'Checking the code…',
    typeSerial: 'Type the serial instead',
    checkFailed: 'Couldn’t check this code',
    foreignCode: {
      title: 'That isn’t a Larum code',
      advice: 'Scan the code on the back of the device, next to its serial.',
    },
  },
  refusals: {
    invalidSerial: {
      title: 'This code’s serial isn’t valid',
      advice: 'Type the serial that’s printed under the QR code.',
    },
    deviceAlreadyRegistered: {
      title: 'Device already registered',
      advice: 'It’s already in a home. To move it, that home’s owner removes it in Larum first.',
    },
    deviceRetired: { title: 'No longer supported', advice: '$t(errors.deviceRetired)' },
  },
  manual: {
    title: 'Type the serial',
    serial: 'Serial number',
    serialHint: '12 letters and numbers, under the QR code.',
    model: 'Which device is it?',
    modelRequired: 'Choose which device it is.',
    scanInstead: 'Scan the QR code instead',
    cameraDenied: {
      title: 'Camera access is off',
      message: 'Turn it on to scan the QR code.',
      action: 'Turn on',
    },
    modelHints: {
      smokeCo: 'Round, for the ceiling',
      smokeCoIaq: 'Round, with a ring of air inlets',
      coIaq: 'Plugs into a wall outlet',
      leakFreeze: 'Stands on the floor on metal feet',
      camera: 'Retired in January 2024',
    },
  },
  wifi: {
    title: 'Join your Wi-Fi',
    ssid: 'Network name',
    ssidTooLong: 'That’s too long for a network name. Check it on your router.',
    password: 'Password',
    passwordHint: 'Sent straight to the alarm. We never store it.',
    bandWarnings: {
      name: {
        title: 'This looks like a 5 GHz network',
        message:
          'Your alarm needs 2.4 GHz. Most routers have both: look for the same name without “5G”.',
      },
      frequency: {
        title: 'Your phone is on 5 GHz',
        message:
          'Your alarm needs 2.4 GHz. If your router uses one name for both, you can carry on.',
      },
    },
  },
  name: {
    title: 'Where is it going?',
    connect: 'Connect',
    defaults: {
      smokeCo: 'Smoke alarm',
      smokeCoIaq: 'Smoke + air',
      coIaq: 'CO + air monitor',
      leakFreeze: 'Leak detector',
      camera: 'Camera',
    },
    placement: {
      smokeCo: ceilingPlacement,
      smokeCoIaq: ceilingPlacement,
      coIaq: 'Best near bedrooms, in an outlet that isn’t covered or on a wall switch.',
      leakFreeze: 'Best on the floor, by a water heater, washer or sink.',
      camera: '$t(errors.deviceRetired)',
    },
    home: 'Adding to {{home}}',
    powerOn: {
      mains: 'Plug it in, and wait for its light to blink blue.',
      battery: 'Pull its battery tab, and wait for its light to blink blue.',
    },
  },
  connection: {
    title: 'Connecting…',
    message: 'Stay close to the device and keep Larum open.',
    phases: {
      preparing: { title: 'Getting ready', detail: 'Checking with Larum' },
      sending: {
        title: 'Sending your Wi-Fi details',
        detail: 'Let your phone join “{{hotspot}}”. It goes offline for a moment.',
      },
      waiting: { title: 'Waiting for it to check in', detail: 'It’s on your Wi-Fi now' },
    },
    countdown: 'Up to {{seconds}} s more',
    failed: 'Not connected yet',
    advice: 'What to try',
    added: '{{name}} is connected',
    cancel: 'Cancel setup',
    cancelDialog: {
      title: 'Cancel this setup?',
      message: 'The device won’t be added, so its alarms won’t reach your phone.',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep setting up',
    },
  },
  failureActions: {
    retry: 'Try again',
    editWifi: 'Check Wi-Fi details',
    openSettings: '$t(common.openSettings)',
  },
  failures: {
    wrongPassword: {
      title: 'Wrong Wi-Fi password',
      message: 'The device found “{{ssid}}”, but the password didn’t work.',
      steps: [
        'Check capitals and spaces. The eye button shows what you typed.',
        'Compare it with the label on your router.',
      ],
    },
    networkNotFound: {
      title: 'Network not found',
      message: 'The device can’t see “{{ssid}}”.',
      steps: [
        'Check the name, including capitals and spaces.',
        'Use a 2.4 GHz network. The device can’t see 5 GHz.',
        'Move the device closer to your router.',
      ],
    },
    deviceNotFound: {
      title: 'Can’t find the device',
      message: 'Your phone couldn’t reach it to send the Wi-Fi details.',
      steps: [
        'Check that it has power, and hold your phone next to it with Wi-Fi on.',
        restartSetupMode,
        'If your phone asks to join its network or find local devices, allow it.',
      ],
    },
    wifiDisabled: {
      title: 'Your phone’s Wi-Fi is off',
      message: 'Your phone talks to the device over Wi-Fi.',
      steps: ['Turn on Wi-Fi in your phone’s quick settings.', 'Come back here and try again.'],
    },
    locationRequired: {
      title: 'Location is needed',
      message: 'Your phone only lets an app join a device’s Wi-Fi while location is on.',
      steps: [
        'Allow precise location for Larum in your phone’s settings.',
        'Turn on Location in your phone’s quick settings.',
      ],
    },
    timeout: {
      title: 'It didn’t check in',
      message: 'The device joined “{{ssid}}”, but we didn’t hear from it in 2 minutes.',
      steps: [
        'Check that this network has internet, with no sign-in page.',
        'Move the device closer to your router.',
        restartSetupMode,
      ],
    },
    unreachable: {
      title: 'Can’t reach Larum',
      message: 'Your phone needs the internet to finish.',
      steps: [
        'Check that your phone is on your own Wi-Fi or on mobile data.',
        'Try again. Everything you typed is still here.',
      ],
    },
    refused: {
      title: 'Couldn’t set it up',
      message: '{{reason}}',
      steps: [
        'Try again. Everything you typed is still here.',
        'If it happens again, start over and check the device’s serial.',
      ],
    },
  },
  changeWifi: {
    title: 'Change Wi-Fi',
    setupMode: `${restartSetupMode} It keeps its name and history.`,
    done: '{{name}} is on the new network',
  },
  resumePairing: {
    title: 'Finish Setup',
    setupMode: restartSetupMode,
    done: '$t(addDevice.connection.added)',
  },
} as const;
