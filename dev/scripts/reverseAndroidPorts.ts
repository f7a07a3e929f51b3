import { execFileSync } from 'node:child_process';
import { PORTS } from '../config';

// Forwards the dev servers' ports from an Android device's loopback address to this computer's.

for (const port of Object.values(PORTS)) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
}
