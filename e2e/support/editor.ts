import type { Page } from '@playwright/test';

import { tapButtons } from './actions';

/** Ten matches between two lines of other text. */
export const CHAT_MESSAGE = `[14/01/27, 18:02] Marco: *SCHEDINA* ⚽
1) Atalanta - Torino sab 15:00
2) Genoa-Cagliari sab 18:00
3) Como - Udinese sab 20:45 DAZN
4) Parma - Lecce
5) Sassuolo - Cremonese
6) Hellas Verona - Virtus Roma
7) Fiorentina vs Bologna
8) ROMA - LAZIO
9) Napoli - Juve
10) Inter - Milan dom 20:45
In bocca al lupo a tutti!`;

export async function addMatchOfNewTeams(page: Page, home: string, away: string): Promise<void> {
  await tapButtons(page, 'Aggiungi una partita');
  await page.getByRole('dialog', { name: 'Squadra di casa' }).getByRole('searchbox').fill(home);
  await tapButtons(page, `Crea «${home}»`);
  await page.getByRole('dialog', { name: 'Squadra ospite' }).getByRole('searchbox').fill(away);
  await tapButtons(page, `Crea «${away}»`);
}
