/** Parts of the titles of the development server's sample posts. */
export const SAMPLE_TITLES = {
  closingToday: '광교호수마루',
  open: '다산물빛마을',
  depositOnly: '평촌느티울',
  noDeadline: '전곡한여울',
  fiveComplexes: '통합 모집공고',
  provinceWide: '예비입주자 정기 모집공고',
  noPdf: '세교누리',
  closedYesterday: '삼송별마루',
};

export const REGION_CODES = {
  hanam: '41450',
  hwaseong: '41590',
  suwon: '41110',
  yeoncheon: '41800',
  yongin: '41460',
};

export const SAMPLE_PREFS = {
  regions: [REGION_CODES.suwon, REGION_CODES.yongin],
};
