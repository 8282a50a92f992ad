export const en = {
  title: 'Three steps to your first picture',
  location: { title: 'Add a location', message: 'Name the spot and place it on the map.' },
  camera: { title: 'Connect a camera', message: 'Ours by QR code, others by e\u2011mail.' },
  picture: { title: 'See what came by', message: 'We name the animal and alert you.' },
};
