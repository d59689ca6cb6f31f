import { abbreviateLongName, formatList, getInitials, matchesSearch } from './text';

describe('getInitials', () => {
  it.each([
    ['Luca Ferri', 'LF'],
    ['Bar dello Sport', 'BS'],
    ['  èlia  ', 'È'],
    ['⚽ Zio "Nino"', 'ZN'],
    ['🦊🦊', '🦊'],
  ])('abbreviates "%s" to "%s"', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});

describe('matchesSearch', () => {
  it.each([
    ['Niccolò Bianchi', 'NICCOLO'],
    ['Sudtirol', 'südtirol'],
    ['Hellas Verona', ' verona  hel '],
    ["L'Aquila", 'l’aq'],
    ['Inter', ''],
  ])('finds "%s" with "%s"', (text, query) => {
    expect(matchesSearch(text, query)).toBe(true);
  });

  it('requires every word of the query', () => {
    expect(matchesSearch('Hellas Verona', 'chievo verona')).toBe(false);
  });
});

describe('formatList', () => {
  it.each([
    [[], ''],
    [['Anna'], 'Anna'],
    [['Anna', 'Bruno'], 'Anna e Bruno'],
    [['Anna', 'Bruno', "D'Amico"], "Anna, Bruno e D'Amico"],
  ])('joins %j as "%s"', (items, expected) => {
    expect(formatList(items)).toBe(expected);
  });

  it('counts the items beyond maxItemCount', () => {
    expect(formatList(['Anna', 'Bruno', 'Carla', 'Dario'], 3)).toBe('Anna, Bruno e altri\u00a02');
  });
});

describe('abbreviateLongName', () => {
  it.each([
    ['Fabio De Luca', 'Fabio De Luca'],
    ['Massimiliano Della Gherardesca', 'M. D. Gherardesca'],
    ['Èlia e Gianfranco Bianchi', 'È. e G. Bianchi'],
  ])('turns "%s" into "%s"', (name, expected) => {
    expect(abbreviateLongName(name)).toBe(expected);
  });
});
