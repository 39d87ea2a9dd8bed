/** Shows the tabs of `airportId`, and closes any screen stacked above the drawer. */
export function openAirport(navigation, airportId) {
  navigation.navigate('Main', { screen: 'Airport', params: { airportId } }, { pop: true });
}
