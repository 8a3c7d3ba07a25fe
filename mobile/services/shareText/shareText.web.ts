export function canShareText(): boolean {
  return 'share' in navigator;
}

export async function shareText(message: string): Promise<void> {
  try {
    await navigator.share({ text: message });
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCancelled) throw error;
  }
}
