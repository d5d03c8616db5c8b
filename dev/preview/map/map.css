.map {
  position: absolute;
  inset: 0;
  overflow: clip;
  background: #f3f1ec;
  cursor: pointer;
  user-select: none;
}
.map.aerial {
  background: #4a5a3a;
}
.map img,
.map svg {
  position: absolute;
  pointer-events: none;
}
.map svg {
  width: 100%;
  height: 100%;
  fill-rule: evenodd;
  stroke-linejoin: round;
}
.map .mark {
  position: absolute;
  padding: 5px;
  border: 0;
  background: none;
  cursor: pointer;
}
.map .user {
  padding: 7px;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #1a73e8;
  box-shadow: 0 0 0 8px #1a73e833;
}
.map .watermark {
  position: absolute;
  bottom: 4px;
  left: 4px;
  padding: 1px 5px;
  border-radius: 4px;
  background: #fff;
  color: #66625e;
  font: 10px Inter-Medium;
}
