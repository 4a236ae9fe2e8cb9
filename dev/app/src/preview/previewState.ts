// Tests and developers steer the device stand-ins through localStorage keys named `preview.*`.

export function getPreviewValue(name: string): string | null {
  return localStorage.getItem(`preview.${name}`);
}

export function setPreviewValue(name: string, value: string): void {
  localStorage.setItem(`preview.${name}`, value);
}
