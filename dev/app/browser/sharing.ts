import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

function downloadUrl(fileName: string, url: string): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = url;
  link.click();
}

export async function downloadCsv(fileName: string, content: ArrayBuffer): Promise<void> {
  downloadUrl(fileName, URL.createObjectURL(new Blob([content], { type: 'text/csv' })));
}

export async function downloadView(fileName: string, view: RefObject<View | null>): Promise<void> {
  // html2canvas finds the text baseline with an inline image, which Tailwind's reset makes a block.
  const style = document.createElement('style');
  style.textContent = 'img { display: inline-block; }';
  document.head.append(style);
  try {
    downloadUrl(fileName, await captureRef(view, { format: 'png', result: 'data-uri' }));
  } finally {
    style.remove();
  }
}

export async function showSharedText(text: string): Promise<void> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Testo condiviso';
  dialog.style.cssText = 'border-radius: 16px; font: 15px system-ui; padding: 24px; width: 320px';
  dialog.onclose = () => dialog.remove();

  const paragraph = document.createElement('p');
  paragraph.style.cssText = 'overflow-wrap: anywhere; white-space: pre-wrap';
  paragraph.textContent = text;

  const closeButton = document.createElement('button');
  closeButton.style.cssText = 'font-weight: bold; margin-top: 16px; padding: 12px; width: 100%';
  closeButton.textContent = 'Chiudi';
  closeButton.onclick = () => dialog.close();

  dialog.append(paragraph, closeButton);
  document.body.append(dialog);
  dialog.showModal();
}
