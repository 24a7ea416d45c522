// These run in the page.

/** The controls that a user could reach, on the topmost layer. One is scrolled into view and described. */
export function chooseControl(roll) {
  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch', 'menuitem', 'link'].map((role) => `[role=${role}]`);
  const layer = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document;
  const reachable = [...layer.querySelectorAll(`${roles}, input, textarea, select`)].filter(
    (node) =>
      node.checkVisibility({ visibilityProperty: true }) && !node.closest('[aria-hidden=true], [aria-disabled=true]'),
  );
  // Forty calendar days count as one kind of control, so that they do not crowd out the rest.
  const kindOf = (node) => (node.dataset.testid ?? node.ariaLabel ?? node.textContent).replace(/\d+/g, '');
  const kinds = Object.values(Object.groupBy(reachable, kindOf));
  const kind = kinds[Math.floor(roll * kinds.length)];
  if (!kind) return null;
  const node = kind[Math.floor(roll * 1e6) % kind.length];
  node.scrollIntoView({ block: 'center' });
  const typed = node.matches('textarea, input:not([role=switch])');
  if (typed) node.focus();
  if (typed) node.select();
  if (node.matches('select')) node.focus();
  const { x, y, width, height } = node.getBoundingClientRect();
  return {
    name: node.ariaLabel ?? node.textContent,
    typed,
    select: node.matches('select'),
    x: x + width / 2,
    y: y + height / 2,
  };
}

/**
 * Until the page loads again, a click on a control that changes a saved or a deleted trip does nothing. The click itself
 * is stopped, since a screen can change between aiming and tapping. A new control that saves belongs in this list.
 */
export function disarmSaving() {
  const names =
    /^(Save.*|Add (to trip|pins|missing trips|stop|a bed)|Insert a day|Remove this day|Import|Replace|Delete|Put back|Erase|Undo|\d stars?)$/;
  const stop = (event) => {
    const node = event.target.closest('[role], button');
    if (node && (node.role === 'checkbox' || names.test(node.ariaLabel ?? node.textContent))) event.stopPropagation();
  };
  window.addEventListener('click', (window.stopSaving ??= stop), true);
}

/** Once a browser is handed a link for another app, as by "Open in Maps", the page gets no more clicks. */
export function ignoreLinks() {
  window.open = () => null;
  navigation.addEventListener('navigate', (event) => {
    if (!/^(http|blob|about):/.test(event.destination.url)) event.preventDefault();
  });
}
