export default function setTimeZone(): void {
  process.env.TZ = 'UTC';
}
