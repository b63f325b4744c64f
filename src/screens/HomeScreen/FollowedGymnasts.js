export default function FollowedGymnasts() {
  return null;
}
