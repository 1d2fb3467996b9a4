// SCAFFOLD: not implemented yet.
export function WeatherRefresher(): null {
  return null;
}
