import { SERVER_TIME_HEADER } from "@holdline/core";

const REFRESH_MS = 15_000;
const TIMEOUT_MS = 10_000;

/**
 * Swaps a fresh board in, where reloading would leave the browser's error page up for good after
 * one lost connection. It is ES5, since a till's browser is seldom updated.
 */
export const SCRIPT = `
var KEY = "holdline.displayCode";
var form = document.querySelector("form");
var board = document.getElementById("board");
var code = localStorage.getItem(KEY);
var timer, request;

function show(view, problem) {
  document.body.className = view + " " + problem;
}

function stop() {
  clearTimeout(timer);
  if (request) request.abort();
}

function ask(problem) {
  stop();
  localStorage.removeItem(KEY);
  board.innerHTML = "";
  show("asking", problem);
  form.code.focus();
  form.code.select();
}

function refresh() {
  stop();
  request = new XMLHttpRequest();
  request.open("GET", "pos/board?lang=" + document.documentElement.lang + "&code=" + encodeURIComponent(code));
  request.timeout = ${TIMEOUT_MS};
  request.onload = request.onerror = request.ontimeout = function () {
    // A proxy answers 404 while the server restarts, which says nothing of the code.
    var status = request.getResponseHeader("${SERVER_TIME_HEADER}") ? request.status : 0;
    if (status === 404) return ask("wrong");
    if (status === 200) {
      localStorage.setItem(KEY, code);
      board.innerHTML = request.responseText;
      show("showing", "");
    } else {
      show(board.innerHTML ? "showing" : "asking", status === 429 ? "limited" : "lost");
    }
    timer = setTimeout(refresh, ${REFRESH_MS});
  };
  request.send();
}

form.onsubmit = function (event) {
  event.preventDefault();
  code = form.code.value;
  refresh();
};
document.getElementById("change").onclick = function () {
  form.reset();
  ask("");
};
if (code) refresh();
else ask("");
`;
