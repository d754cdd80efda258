export default function LiveScoresSection() {
  return null;
}
