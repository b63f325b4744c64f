export default function DraftCards() {
  return null;
}
