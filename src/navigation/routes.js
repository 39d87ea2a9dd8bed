/** Shows the tabs of `airportId`, and closes any screen stacked above the drawer. */
export function openAirport(navigation, airportId) {
  navigation.navigate('Main', { screen: 'Airport', params: { airportId } }, { pop: true });
}

/** Shows the airport's Map tab, zoomed in on the light and marking it. */
export function showLightOnMap(navigation, { airportId, lightId }) {
  const params = { airportId, screen: 'Map', params: { lightId } };
  navigation.navigate('Main', { screen: 'Airport', params }, { pop: true });
}
