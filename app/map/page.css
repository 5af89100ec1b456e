html,
body,
#map {
  height: 100%;
  margin: 0;
}

#map {
  background: #cfe3f2;
  font-family:
    -apple-system, BlinkMacSystemFont, Inter, 'Segoe UI', Roboto, sans-serif;
}

#map .spot {
  display: flex;
  align-items: center;
  justify-content: center;
  white-space: nowrap;
}

.pin {
  box-sizing: border-box;
  flex: none;
  min-width: 30px;
  padding: 0 7px;
  border: 2px solid white;
  border-radius: 15px;
  box-shadow: 0 1px 4px rgb(17 26 46 / 40%);
  color: white;
  font-size: 13px;
  font-weight: 700;
  line-height: 26px;
  text-align: center;
}

.name {
  color: #55617a;
  font-size: 11px;
  font-weight: 500;
  text-shadow:
    0 0 3px white,
    0 0 3px white;
}

.customer {
  color: #111a2e;
  font-weight: 600;
}

.distance {
  padding: 0 5px;
  border-radius: 8px;
  background: white;
  box-shadow: 0 0 2px rgb(17 26 46 / 35%);
  font-size: 10px;
  font-weight: 600;
}

.ahead {
  color: #0c2d80;
}

.signpost {
  font-style: italic;
}

.city {
  color: #333e54;
  font-size: 13px;
  font-weight: 700;
}

.zip {
  color: #55617a;
  font-size: 10px;
  font-weight: 400;
}

#map .leaflet-bar {
  overflow: hidden;
  border: 0;
  border-radius: 10px;
  box-shadow: 0 1px 4px rgb(17 26 46 / 25%);
}

#map .leaflet-bar a {
  width: 44px;
  height: 44px;
  font:
    22px/42px system-ui,
    sans-serif;
}

#map .leaflet-control-attribution {
  font-size: 10px;
}
