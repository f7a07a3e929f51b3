export function requireSetting(name: string, value: string | undefined): string {
  if (!value) {
    throw new Error(`${name} is not set. Add it to .env (see .env.example) and build again.`);
  }
  return value;
}
