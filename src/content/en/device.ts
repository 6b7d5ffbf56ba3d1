export const device = {
  fields: {
    room: 'Room',
    roomPlaceholder: 'Type one, or pick below',
    suggestions: 'Suggestions',
    rooms: ['Bedroom', 'Kitchen', 'Hallway', 'Living room', 'Basement', 'Bathroom', 'Nursery', 'Laundry', 'Office'],
    name: 'Device name',
    nameHint: 'Alerts show the room and this name.',
  },
  removed: {
    title: 'This device is gone',
    message: 'It was removed from your home, or its setup ran out of time.',
    action: 'Go to Home',
  },
} as const;
