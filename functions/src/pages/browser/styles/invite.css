.invite {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  width: min(100%, 460px);
  margin: 0 auto;
}

.intro {
  display: grid;
  justify-items: center;
  gap: 4px;
  padding-bottom: 8px;
  text-align: center;
  text-wrap: balance;
}
.avatar {
  display: grid;
  place-items: center;
  width: 60px;
  height: 60px;
  margin-bottom: 8px;
  overflow: hidden;
  border-radius: 50%;
  background: var(--palette-base);
  color: var(--gradient-text);
  font-size: 26px;
  font-weight: 600;
}

.join {
  display: grid;
  gap: 12px;
}
.notice {
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--warningTint);
  color: var(--warning);
  font-size: 0.9375rem;
}
.panel {
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
}

.facts {
  padding-block: 0;
}
.facts li {
  display: flex;
  align-items: center;
  gap: 14px;
  min-height: 52px;
}
.facts li + li {
  border-top: 1px solid var(--border);
}
.facts .icon {
  color: var(--primary);
}
.facts li > :last-child {
  margin-left: auto;
}
.pill {
  padding: 5px 12px;
  border-radius: 20px;
  background: var(--fill);
  font-size: 0.8125rem;
  font-weight: 600;
}

.install ol {
  display: grid;
  gap: 10px;
  margin: 12px 0 16px;
  padding: 0;
  counter-reset: step;
  color: var(--textSecondary);
  font-size: 0.9375rem;
}
.install li {
  display: flex;
  align-items: center;
  gap: 12px;
}
.install li::before {
  display: grid;
  flex: none;
  place-items: center;
  width: 26px;
  height: 26px;
  border-radius: 50%;
  background: var(--fill);
  color: var(--text);
  content: counter(step);
  counter-increment: step;
  font-size: 13px;
  font-weight: 600;
}

.scan {
  display: none;
  align-items: center;
  gap: 16px;
}
.scan canvas {
  /* The encoder sets an inline size of its own. */
  width: 132px !important;
  height: 132px !important;
  border-radius: 10px;
}

@media (hover: hover) and (min-width: 600px) {
  .scan {
    display: flex;
  }
}
@media (min-width: 880px) {
  .invite {
    grid-template-areas: 'card intro' 'card join';
    grid-template-columns: minmax(0, 1fr) 400px;
    column-gap: 48px;
    width: 100%;
  }
  .intro {
    grid-area: intro;
    grid-template-columns: auto 1fr;
    justify-items: start;
    align-items: center;
    gap: 0 16px;
    text-align: start;
  }
  .avatar {
    grid-row: span 2;
    margin: 0;
  }
  .counter-card {
    grid-area: card;
  }
  .join {
    grid-area: join;
  }
}
