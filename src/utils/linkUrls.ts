import type { Coordinates } from '../services/device';

/** Keeps the digits and a leading plus of the first number, without the "(0)" of "+44 (0)7700". */
export function toDialString(phone: string): string {
  const [firstNumber = ''] = phone.match(/\+?\(?\d[\d\s().\-–]*/) ?? [];
  return firstNumber.replace(/^(\+.*?)\(0\)/, '$1').replace(/[^\d+]/g, '');
}

export function buildDialerUrl(phone: string): string {
  return `tel:${toDialString(phone)}`;
}

export function buildSmsUrl(platform: string, phone: string, body?: string): string {
  const url = `sms:${toDialString(phone)}`;
  const separator = platform === 'ios' ? '&' : '?';
  return body ? `${url}${separator}body=${encodeURIComponent(body)}` : url;
}

export function buildDirectionsUrl(platform: string, { lat, lng }: Coordinates): string {
  // toFixed avoids the exponent that String gives a longitude very close to 0.
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return platform === 'ios' ? `maps://?daddr=${point}&dirflg=d` : `geo:${point}?q=${point}`;
}
