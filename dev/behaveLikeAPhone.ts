import { TextInput } from 'react-native';

/** Fills in what React Native does on a phone and react-native-web leaves out. */
export function behaveLikeAPhone(): void {
  // The sheet calls this whenever one of its inputs loses the focus.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: TextInput.State.currentlyFocusedField,
  });

  // On a phone, the focus cannot reach the screen under a sheet.
  new MutationObserver(changes => {
    for (const { target } of changes) {
      if (target instanceof HTMLElement) {
        target.inert = target.matches(
          '[aria-hidden=true]:has(+ [role=dialog])',
        );
      }
    }
  }).observe(document.body, {
    subtree: true,
    attributeFilter: ['aria-hidden'],
  });
}
