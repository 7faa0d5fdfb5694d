/*
 * A phone detaches a covered tab from the window. In a browser React Navigation only lowers its z-index, so every tab
 * would be painted in every frame, and a switch would restyle all that inherits `pointer-events`.
 */
[style='z-index: -1;'] > [aria-hidden='true'] {
  translate: -10000px;
  pointer-events: auto;
}
