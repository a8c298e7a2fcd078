package scenes

// The available scenes.
var (
	CeilingStain   = newScene(drawCeilingStain)
	Shutter        = newScene(drawShutter)
	FloorTiles     = newScene(drawFloorTiles)
	Lamp           = newScene(drawLamp)
	WetFloor       = newScene(drawWetFloor)
	AirConditioner = newScene(drawAirConditioner)
)

func drawCeilingStain(c canvas) {
	c.fillBackground(0xece8dfff)
	c.fillWavyEllipse(0xb98f5566, point{380, 310}, 196, 148, 0.09)
	c.fillWavyEllipse(0xe6d3acff, point{380, 310}, 186, 139, 0.09)
	c.fillWavyEllipse(0xc79d5f88, point{368, 318}, 120, 90, 0.11)
	c.fillWavyEllipse(0x9a6d3a88, point{360, 322}, 56, 42, 0.12)
	for index := range 4 {
		c.fillRectangle(0xbdb8adff, 60+index*220, 0, 8, canvasHeight)
		c.fillRectangle(0xbdb8adff, 0, index*220-20, canvasWidth, 8)
	}
	c.fillRectangle(0xfffdf4ff, 508, 0, 212, 200)
	for index := range 5 {
		c.fillRectangle(0xe9e5d6ff, 540+index*36, 0, 4, 200)
	}
}

func drawShutter(c canvas) {
	c.fillBackground(0xe3d5c1ff)
	c.fillRectangle(0xb7a894ff, 0, 520, canvasWidth, 80)
	c.fillRectangle(0x2f5d55ff, 100, 40, 600, 80)
	c.fillRectangle(0xf1e6cfff, 300, 72, 200, 16)
	c.fillRectangle(0x23282dff, 120, 120, 560, 400)
	for index := range 11 {
		c.fillRectangle(0xaeb6bcff, 132, 120+index*26, 536, 23)
		c.fillRectangle(0xcdd3d7ff, 132, 120+index*26, 536, 8)
	}
	c.fillPolygon(0x9aa3aaff, []point{{132, 406}, {668, 406}, {668, 416}, {132, 462}})
	c.strokePolyline(0x69737bff, 16, []point{{132, 466}, {668, 420}})
	c.strokePolyline(0xe0b04aff, 10, []point{{370, 432}, {430, 427}})
	c.fillRectangle(0x59626aff, 116, 120, 18, 400)
	c.fillRectangle(0x59626aff, 666, 120, 18, 400)
}

func drawFloorTiles(c canvas) {
	c.fillBackground(0xeadfceff)
	tileColors := []hexColor{0xc9805cff, 0xd28e68ff, 0xc27753ff, 0xd79873ff}
	for row := range 4 {
		for column := range 5 {
			c.fillRectangle(tileColors[(row*3+column*column)%len(tileColors)], column*190-70, row*190-75, 182, 182)
		}
	}
	c.strokePolyline(0x57321fff, 6, []point{{310, 140}, {362, 208}, {350, 246}, {420, 310}, {438, 384}, {492, 452}})
	c.strokePolyline(0x57321fff, 3, []point{{362, 208}, {430, 196}, {490, 226}})
	c.strokePolyline(0x57321fff, 3, []point{{438, 384}, {380, 420}, {356, 486}})
	c.fillPolygon(0x77675aff, []point{{384, 272}, {446, 280}, {462, 332}, {420, 350}, {390, 322}})
}

func drawLamp(c canvas) {
	c.fillBackground(0x2b4048ff)
	c.fillRectangle(0x1e2e34ff, 0, 0, canvasWidth, 40)
	c.fillRectangle(0x8c6544ff, 0, 540, canvasWidth, 60)
	for index, isLit := range []bool{true, false, true} {
		x := float64(160 + index*240)
		bulbColor := hexColor(0x6b777bff)
		if isLit {
			bulbColor = 0xfff1c2ff
			c.fillPolygon(0xffdf9430, []point{{x - 76, 280}, {x + 76, 280}, {x + 150, 560}, {x - 150, 560}})
			c.fillEllipse(0xffe7a840, point{x, 286}, 52, 52)
		}
		c.strokePolyline(0x141f23ff, 5, []point{{x, 40}, {x, 190}})
		c.fillEllipse(bulbColor, point{x, 284}, 28, 28)
		c.fillPolygon(0xcf8a4bff, []point{{x - 22, 186}, {x + 22, 186}, {x + 80, 280}, {x - 80, 280}})
		c.fillPolygon(0xffffff28, []point{{x - 22, 186}, {x - 8, 186}, {x - 44, 280}, {x - 80, 280}})
	}
}

func drawWetFloor(c canvas) {
	c.fillBackground(0xd9d4caff)
	c.fillRectangle(0xb9cbc3ff, 0, 0, canvasWidth, 270)
	c.fillRectangle(0xf4f1eaff, 0, 270, canvasWidth, 24)
	for _, y := range []int{340, 410, 510} {
		c.fillRectangle(0xc2bcb0ff, 0, y, canvasWidth, 3)
	}
	c.fillWavyEllipse(0x7fb0c9aa, point{330, 470}, 220, 66, 0.1)
	c.fillEllipse(0xffffff66, point{280, 458}, 70, 10)
	c.fillPolygon(0xc9981cff, []point{{500, 150}, {560, 150}, {640, 420}, {540, 420}})
	c.fillPolygon(0xf5c431ff, []point{{450, 150}, {560, 150}, {580, 450}, {400, 450}})
	c.fillRectangle(0x8f6d14ff, 480, 170, 48, 12)
	c.fillPolygon(0x2a2a2aff, []point{{498, 240}, {552, 350}, {438, 350}})
	c.fillRectangle(0xf5c431ff, 492, 278, 10, 38)
	c.fillEllipse(0xf5c431ff, point{497, 331}, 7, 7)
}

func drawAirConditioner(c canvas) {
	c.fillBackground(0xc5d5deff)
	c.fillRectangle(0x00000018, 134, 158, 560, 200)
	c.fillRectangle(0xfafaf7ff, 120, 140, 560, 200)
	c.fillRectangle(0xe4e5e1ff, 120, 270, 560, 70)
	for index := range 3 {
		c.fillRectangle(0x56616aff, 150, 284+index*16, 500, 8)
	}
	c.fillRectangle(0xc9ccc8ff, 150, 176, 90, 10)
	c.fillEllipse(0xd9533cff, point{636, 236}, 8, 8)
	for _, drop := range []point{{470, 400}, {486, 472}, {466, 546}} {
		c.fillPolygon(0x4f8fb8ff, []point{{drop.x, drop.y - 30}, {drop.x + 12.5, drop.y - 6}, {drop.x - 12.5, drop.y - 6}})
		c.fillEllipse(0x4f8fb8ff, drop, 14, 14)
	}
}
