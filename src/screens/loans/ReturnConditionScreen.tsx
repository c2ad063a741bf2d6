export default function ReturnConditionScreen(): null {
  return null;
}
