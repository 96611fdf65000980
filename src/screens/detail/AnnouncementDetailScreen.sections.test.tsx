import {act, fireEvent, screen} from '@testing-library/react-native';
import {restartApp} from '../../../test/app';
import {
  buildDocument,
  buildScheduleStep,
  buildSupplyUnit,
  launchDetail,
  openDetail,
  servePdf,
  updateAnnouncement,
} from '../../../test/detail';
import {returnToForeground} from '../../../test/device';
import {HANAM} from '../../../test/factories';
import {BUNDLED_GUIDE} from '../../../test/guide';
import {pressButton, pressControl} from '../../../test/press';
import {useGuideStore} from '../../stores/guide.store';
import {setLanguageSetting} from '../../stores/language.store';

function buildEligibilityItem(category, text, order, pdfPageNumber = null) {
  return {category, text, order, pdfPageNumber};
}

function getCheckedDocuments() {
  return screen.queryAllByRole('checkbox', {checked: true});
}

describe('supply table', () => {
  const COMPLEXES = Array.from({length: 24}, (_, index) =>
    buildSupplyUnit({complexName: `${index + 1}단지`}),
  );

  it('acceptance 8: shows a deposit of 25,000,000 KRW as 2,500만원', async () => {
    await launchDetail({
      supplyUnits: [buildSupplyUnit({depositKrw: 25_000_000})],
    });

    expect(screen.getByText('2,500만원')).toBeOnTheScreen();
  });

  it('shows the type, area, count and exact rent of a row', async () => {
    await launchDetail({
      supplyUnits: [buildSupplyUnit({monthlyRentKrw: 247_680})],
    });

    for (const text of [
      '16A 대학생',
      '16.9m² (5.1 pyeong)',
      '20 units',
      '24만 7,680원/mo',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('expands the complex in a followed region, although it is listed last', async () => {
    const hanamUnit = buildSupplyUnit({
      complexName: '미사',
      regionCode: HANAM,
      unitType: '44B',
    });

    await launchDetail(
      {supplyUnits: [...COMPLEXES, hanamUnit]},
      {regions: [HANAM]},
    );

    expect(screen.getByText('44B 대학생')).toBeOnTheScreen();
    expect(screen.queryByText('16A 대학생')).toBeNull();
  });

  it('refers to the announcement if no row has an amount', async () => {
    await launchDetail({
      supplyUnits: [buildSupplyUnit({depositKrw: null, monthlyRentKrw: null})],
    });

    expect(
      screen.getByText('See the announcement for the amounts'),
    ).toBeOnTheScreen();
  });

  it('reveals the complexes after the first five on request', async () => {
    await launchDetail({supplyUnits: COMPLEXES});

    pressButton('Show 19 more complexes');

    expect(screen.getAllByText(/^\d+단지$/)).toHaveLength(24);
  });
});

describe('eligibility', () => {
  it.each([
    [200, true],
    [201, false],
  ])(
    'starts a first category of %i characters with expanded=%s',
    async (textLength, expanded) => {
      await launchDetail({
        eligibilityItems: [
          buildEligibilityItem('청년', '가'.repeat(textLength), 0),
          buildEligibilityItem('고령자', '만 65세 이상', 1),
        ],
      });

      expect(
        screen.getByRole('button', {name: '청년', expanded}),
      ).toBeOnTheScreen();
    },
  );

  it('reveals the requirements of a category when it is pressed', async () => {
    await launchDetail({
      eligibilityItems: [
        buildEligibilityItem('청년', '만 19세 이상', 0),
        buildEligibilityItem('고령자', '만 65세 이상', 1),
      ],
    });
    expect(screen.queryByText('만 65세 이상')).toBeNull();

    pressButton('고령자');

    expect(screen.getByText('만 65세 이상')).toBeOnTheScreen();
  });
});

describe('general guidance', () => {
  it('labels the usual requirements and documents where nothing was extracted', async () => {
    await launchDetail();

    expect(
      screen.getAllByText(/General guidance for Happy housing/),
    ).toHaveLength(2);
    expect(screen.getAllByRole('checkbox').length).toBeGreaterThan(0);
  });

  it('is absent where the content was extracted', async () => {
    await launchDetail({
      eligibilityItems: [buildEligibilityItem('청년', '만 19세 이상', 0)],
      requiredDocuments: [buildDocument('등본')],
    });

    expect(screen.queryByText(/General guidance/)).toBeNull();
  });

  it('refers to the announcement for a supply type without guidance', async () => {
    await launchDetail({supplyType: 'commercial'});

    expect(screen.getAllByText(/^See the announcement for/)).toHaveLength(3);
  });
});

describe('document ticks', () => {
  const requiredDocuments = [buildDocument('등본'), buildDocument('초본')];

  it('counts only the documents that every applicant submits', async () => {
    await launchDetail({
      requiredDocuments: [
        ...requiredDocuments,
        buildDocument('임신진단서', {isConditional: true}),
      ],
    });

    pressControl('checkbox', '등본');

    expect(screen.getByText('1 of 2 ready')).toBeOnTheScreen();
  });

  it('keeps a tick after a refresh that reorders the documents', async () => {
    await launchDetail({requiredDocuments});
    pressControl('checkbox', '등본');
    updateAnnouncement({
      requiredDocuments: [buildDocument('동의서'), ...requiredDocuments],
    });

    await returnToForeground();
    await screen.findByText('동의서');

    expect(screen.getByRole('checkbox', {checked: true})).toHaveTextContent(
      /등본/,
    );
  });

  it('keeps a tick after a restart', async () => {
    await launchDetail({requiredDocuments});
    pressControl('checkbox', '초본');

    await restartApp();
    await openDetail();

    expect(screen.getByRole('checkbox', {name: '초본'})).toBeChecked();
  });

  it('ticks documents with equal names separately', async () => {
    await launchDetail({
      requiredDocuments: [
        buildDocument('등본', {note: '본인'}),
        buildDocument('등본', {note: '배우자'}),
      ],
    });

    pressControl('checkbox', /본인/);

    expect(getCheckedDocuments()).toHaveLength(1);
  });

  it('keeps a tick on general guidance after a guide update that reorders it', async () => {
    await launchDetail({supplyType: 'national'});
    pressControl('checkbox', /주민등록표 등본/);
    const supplyTypeGuidance = BUNDLED_GUIDE.supplyTypeGuidance.map(entry => ({
      ...entry,
      documents: [...entry.documents].reverse(),
    }));

    await act(async () =>
      useGuideStore.setState({
        downloadedGuide: {...BUNDLED_GUIDE, supplyTypeGuidance},
      }),
    );

    expect(
      screen.getByRole('checkbox', {name: /주민등록표 등본/}),
    ).toBeChecked();
  });

  it('keeps a tick on general guidance after a change of language', async () => {
    await launchDetail();
    fireEvent.press(screen.getAllByRole('checkbox')[0]);

    await act(async () => setLanguageSetting('ko'));

    expect(getCheckedDocuments()).toHaveLength(1);
  });
});

it.each([
  ['supplyUnits', buildSupplyUnit({pdfPageNumber: 3})],
  ['eligibilityItems', buildEligibilityItem('청년', '만 19세 이상', 0, 3)],
  ['scheduleSteps', buildScheduleStep({pdfPageNumber: 3})],
  ['requiredDocuments', buildDocument('등본', {pdfPageNumber: 3})],
])('opens the PDF page from which %s were extracted', async (field, item) => {
  servePdf();
  await launchDetail({[field]: [item]});

  pressControl('link', 'See PDF page 3');

  expect(await screen.findByTestId('pdf-document')).toHaveProp(
    'initialPageNumber',
    3,
  );
});
