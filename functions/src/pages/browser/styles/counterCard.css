.counter-card {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 16px 12px;
  padding: 20px;
  overflow: hidden;
  border-radius: 24px;
  background: linear-gradient(145deg, var(--palette-base), var(--palette-dark));
  color: var(--gradient-text);
  container-type: inline-size;
  isolation: isolate;
}
.counter-card :focus-visible {
  outline-color: var(--gradient-text);
}
.artwork {
  position: absolute;
  z-index: -1;
  inset: 0;
  width: 100%;
  height: 100%;
}
.overline {
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.card-title h2 {
  font-size: 1.375rem;
  line-height: 1.25;
}

.ring {
  width: 68px;
  fill: currentColor;
}
.ring circle {
  fill: none;
  stroke-width: 9;
}
.ring-track {
  stroke: var(--gradient-track);
}
.ring-progress {
  rotate: -90deg;
  transform-origin: center;
  stroke: currentColor;
  stroke-dasharray: var(--progress) 1;
  stroke-linecap: round;
  /* A round cap would draw a dot at zero. */
  stroke-opacity: calc(var(--progress) * 1000);
}

.time-tiles,
.figure,
.card-footer {
  grid-column: 1 / -1;
  font-variant-numeric: tabular-nums;
}
.time-tiles {
  display: flex;
  gap: 6px;
  text-align: center;
}
.time-tiles div {
  display: grid;
  flex: 1;
  min-width: fit-content;
  padding: 10px 4px;
  border-radius: 16px;
  background: var(--gradient-shade);
  font-size: 0.8125rem;
  overflow-wrap: normal;
}
.time-tiles b {
  font-size: 10.5cqi;
  line-height: 1.15;
  letter-spacing: -0.02em;
}
.figure {
  font-size: min(22cqi, 170cqi / var(--figure-length));
  font-weight: 700;
  line-height: 1;
  letter-spacing: -0.02em;
  white-space: nowrap;
}
.figure small {
  font-size: 0.32em;
  font-weight: 600;
  letter-spacing: 0;
}

.card-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 8px;
  font-size: 0.875rem;
}
.card-footer p {
  display: grid;
}
.card-footer b {
  font-weight: 600;
}
.button.on-gradient {
  min-height: 44px;
  padding: 0 14px;
  border-radius: 22px;
  background: var(--gradient-text);
  color: var(--palette-dark);
}

@media (max-width: 370px) {
  .button.on-gradient {
    width: 100%;
  }
}
@media (min-width: 880px) {
  .counter-card {
    grid-template-columns: minmax(0, 1fr);
    align-content: center;
    gap: 28px;
    padding: 40px;
    border-radius: 32px;
    text-align: center;
  }
  .card-title h2 {
    font-size: 2.25rem;
  }
  .ring {
    order: -1;
    justify-self: center;
    width: 136px;
  }
  .time-tiles div {
    padding-block: 18px;
    font-size: 0.9375rem;
  }
  .card-footer {
    flex-direction: column;
    gap: 20px;
    font-size: 1.0625rem;
  }
}
