import { describe, expect, it } from '@jest/globals';
import { parsePhone, parseWebsite } from './contact';

describe('parsePhone', () => {
  it.each([
    '+1 520-370-7000',
    '(520) 370-7000',
    '1.520.370.7000',
    '5203707000',
    '+1-520-370-7000;+1-520-370-7001',
  ])('formats %s', raw => {
    expect(parsePhone(raw)).toEqual({
      label: '(520) 370-7000',
      url: 'tel:+15203707000',
    });
  });

  it('dials an extension after a pause', () => {
    expect(parsePhone('+1 520 370 7000 ext. 12')).toEqual({
      label: '(520) 370-7000 ext. 12',
      url: 'tel:+15203707000,12',
    });
  });

  it('keeps a foreign number as written', () => {
    expect(parsePhone('+52 631 312 0000')).toEqual({
      label: '+52 631 312 0000',
      url: 'tel:+526313120000',
    });
  });

  it.each([undefined, '', 'none', '370-7000', '*21*5203707000#', '+1 520'])(
    'rejects %s',
    raw => {
      expect(parsePhone(raw)).toBeNull();
    }
  );
});

describe('parseWebsite', () => {
  it.each([
    ['https://www.example.com/Menu?a=1', 'https://www.example.com/Menu?a=1'],
    ['HTTP://Example.com', 'http://example.com'],
    [' example.com/menu ', 'https://example.com/menu'],
    ['https://example.com;https://example.org', 'https://example.com'],
    ['https://example.com/?to=a@b.org', 'https://example.com/?to=a@b.org'],
  ])('labels %s with its host', (raw, url) => {
    expect(parseWebsite(raw)).toEqual({ label: 'example.com', url });
  });

  it.each([
    undefined,
    'no website',
    'javascript:alert(1)',
    'intent://example.com',
    'mailto:owner@example.com',
    'https://example.com@example.org',
  ])('rejects %s', raw => {
    expect(parseWebsite(raw)).toBeNull();
  });
});
