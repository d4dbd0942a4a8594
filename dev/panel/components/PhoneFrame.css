.phone {
  position: relative;
  display: grid;
  grid-template-rows: auto 1fr;
  height: min(100%, 886px);
  padding: 0 10px 10px;
  border-radius: 36px;
  background: #050807;

  &[aria-current="true"] {
    outline: 3px solid var(--ink-primary);
    outline-offset: 3px;
  }
  figcaption {
    padding: 6px 24px;
    color: #a3b2a8;
    font-size: 12px;
  }
  mark {
    color: #f0c060;
    background: none;
    font-weight: 600;
  }
  iframe {
    width: 390px;
    height: 100%;
    border: 0;
    border-radius: 26px;
    background: var(--surface-ground);
  }

  .banner {
    position: absolute;
    inset: 40px 18px auto;
    visibility: hidden;
    color: var(--ink-inverse);
    background: var(--ink-text);
    animation: banner 6s ease-out;
  }
}

@keyframes banner {
  0%,
  100% {
    opacity: 0;
    translate: 0 -16px;
  }
  4%,
  96% {
    visibility: visible;
    opacity: 1;
    translate: 0;
  }
}
