export default {
  getStopsEdition: 'GET /stops/edition',
  getStops: 'GET /stops',
};
