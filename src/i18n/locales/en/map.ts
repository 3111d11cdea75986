export const map = {
  description: 'Map with the station pin',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  placeHint: 'Tap the map to place the pin',
  refineHint: 'Zoom in and adjust the pin',
  attribution: 'Natural Earth · GeoNames (CC BY 4.0)',
};
