require('react-native-reanimated').setUpTests();

// React Native provides this global; Node 20 does not.
global.WebSocket = require('ws');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The library's mock always renders a modal's content. This one renders it only while presented.
jest.mock('@gorhom/bottom-sheet', () => {
  const {useImperativeHandle, useState} = require('react');

  function BottomSheetModal({ref, onDismiss, children}) {
    const [isPresented, setIsPresented] = useState(false);
    useImperativeHandle(ref, () => ({
      present: () => setIsPresented(true),
      dismiss() {
        setIsPresented(false);
        onDismiss();
      },
    }));
    return isPresented ? children : null;
  }

  return {...require('@gorhom/bottom-sheet/mock'), BottomSheetModal};
});
