export const pdf = {
  title: '공고문',
  loading: '공고문을 불러오고 있어요',
  download: '다운로드',
  saved: '기기에 저장됨',
  zoomIn: '확대',
  zoomOut: '축소',
  pageLabel: '{{pageCount}}쪽 중 {{pageNumber}}쪽',
  newVersion: '공고문이 바뀌었어요 – 새로 받기',
  withdrawn: '지금은 내려간 공고문이에요 – 공식 사이트 확인',
  openInBrowser: '브라우저에서 열기',
  openOfficialSite: '공식 사이트 열기',
  failures: {
    missing: {
      title: 'PDF 공고문이 없어요',
      description: '첨부 파일은 공식 사이트에서 확인할 수 있어요.',
    },
    offline: {
      title: '다운로드하지 않은 공고문이에요',
      description:
        '인터넷에 연결되면 바로 열어드릴게요. 다운로드해 두면 언제든 볼 수 있어요.',
    },
    downloadFailed: {
      title: '공고문을 받지 못했어요',
      description: '인터넷 연결이나 공식 사이트가 불안정할 수 있어요.',
    },
    diskFull: {
      title: '저장 공간이 부족해요',
      description: '기기의 공간을 비운 뒤 다시 시도해 주세요.',
    },
    tooLarge: {
      title: '30MB가 넘는 공고문이에요',
      description: '큰 파일은 브라우저에서 열어드려요.',
    },
    unreadable: {
      title: '공고문을 열 수 없어요',
      description: '파일이 손상됐거나 암호가 걸려 있어요.',
    },
  },
  clear: {
    title: '저장한 PDF 지우기',
    summary: '{{count}}개 · {{size}}',
    question: '저장한 PDF를 모두 지울까요?',
    consequence:
      '다시 보려면 인터넷 연결이 필요해요. 저장한 공고와 서류 체크는 그대로 남아요.',
    confirm: '지우기',
    done: '저장한 PDF를 지웠어요',
    failed: 'PDF를 지우지 못했어요. 다시 시도해 주세요.',
  },
};
