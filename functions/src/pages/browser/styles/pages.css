/* The colour variables come from styles/colours.ts, at build time. */
@import './base.css';
@import './invite.css';
@import './counterCard.css';
