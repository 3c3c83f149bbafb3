import { AppError, MAX_LOGO_BYTES } from '@gablebid/domain';

/** Reads `file` as base64. An oversized file is refused here, before it is uploaded. */
export async function readLogoFile(file: File): Promise<string> {
  if (file.size > MAX_LOGO_BYTES) {
    throw new AppError('logo_too_large', `file.size ${file.size} exceeds ${MAX_LOGO_BYTES}.`);
  }
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:[^,]*,?/, ''));
    reader.onerror = () => reject(new AppError('logo_unreadable', String(reader.error)));
    reader.readAsDataURL(file);
  });
}
