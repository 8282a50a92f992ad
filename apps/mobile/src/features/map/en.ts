export const en = {
  title: 'Map',
  showList: 'Show as a list',
  showMap: 'Show the map',
  addMenu: 'Add',
  fitAll: 'Show all locations',
  showPosition: 'Show my position',
  yourPosition: 'Your position',
  noPicture: 'No pictures yet',
  cluster: '{{count}} locations',
  unreachable: 'The map cannot be loaded',
  unreachableMessage: 'Here are your locations as a list.',
  empty: 'No locations yet',
  emptyMessage: 'Add the spot where your camera hangs, and it appears here with its latest picture.',
  position: {
    refused: 'No access to your position',
    unavailable: 'Your position could not be found',
  },
};
