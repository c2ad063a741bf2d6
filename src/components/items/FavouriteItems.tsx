export function FavouriteItems(): null {
  return null;
}
