export function getElement<Type extends Element = HTMLElement>(
  id: string,
): Type {
  const element = document.querySelector<Type>(`#${id}`);
  if (!element) {
    throw new Error(`the page has no element with id "${id}"`);
  }
  return element;
}

export function setText(id: string, text: string): void {
  getElement(id).textContent = text;
}

export function setVisible(id: string, isVisible: boolean): void {
  getElement(id).hidden = !isVisible;
}
