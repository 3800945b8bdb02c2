import { TextInput } from 'react-native';

/** Fills in what React Native does on a phone and react-native-web leaves out. */
export function behaveLikeAPhone(): void {
  // The sheet calls this whenever one of its inputs loses the focus.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: TextInput.State.currentlyFocusedField,
  });

  // On a phone, hiding a view from screen readers also keeps the focus out of it.
  new MutationObserver(changes => {
    for (const { target } of changes) {
      if (target instanceof HTMLElement && target.role !== 'dialog') {
        target.inert = target.ariaHidden === 'true';
      }
    }
  }).observe(document.body, {
    subtree: true,
    attributeFilter: ['aria-hidden'],
  });
}
