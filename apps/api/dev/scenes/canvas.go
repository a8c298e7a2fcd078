// Package scenes draws the pictures that stand in for photos in the sample data.
package scenes

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"math"
	"sync"

	"golang.org/x/image/vector"
)

const (
	canvasWidth     = 800
	canvasHeight    = 600
	ellipseSegments = 64
)

// Scene returns a picture as a JPEG, drawing it on the first call only.
type Scene func() ([]byte, error)

func newScene(drawScene func(canvas)) Scene {
	return sync.OnceValues(func() ([]byte, error) {
		picture := image.NewRGBA(image.Rect(0, 0, canvasWidth, canvasHeight))
		drawScene(canvas{picture})
		var encoded bytes.Buffer
		err := jpeg.Encode(&encoded, picture, &jpeg.Options{Quality: 88})
		return encoded.Bytes(), err
	})
}

// hexColor is a color written as 0xRRGGBBAA.
type hexColor uint32

func (h hexColor) toImage() image.Image {
	return image.NewUniform(color.NRGBA{R: uint8(h >> 24), G: uint8(h >> 16), B: uint8(h >> 8), A: uint8(h)})
}

type point struct{ x, y float64 }

type canvas struct{ picture *image.RGBA }

func (c canvas) fillBackground(fill hexColor) {
	c.fillRectangle(fill, 0, 0, canvasWidth, canvasHeight)
}

func (c canvas) fillRectangle(fill hexColor, x, y, width, height int) {
	draw.Draw(c.picture, image.Rect(x, y, x+width, y+height), fill.toImage(), image.Point{}, draw.Over)
}

// fillPolygon rasterizes only the bounding box of vertices.
func (c canvas) fillPolygon(fill hexColor, vertices []point) {
	var bounds image.Rectangle
	for _, vertex := range vertices {
		bounds = bounds.Union(image.Rect(int(vertex.x)-1, int(vertex.y)-1, int(vertex.x)+2, int(vertex.y)+2))
	}
	bounds = bounds.Intersect(c.picture.Bounds())
	toLocal := func(vertex point) (float32, float32) {
		return float32(vertex.x) - float32(bounds.Min.X), float32(vertex.y) - float32(bounds.Min.Y)
	}
	rasterizer := vector.NewRasterizer(bounds.Dx(), bounds.Dy())
	rasterizer.MoveTo(toLocal(vertices[0]))
	for _, vertex := range vertices[1:] {
		rasterizer.LineTo(toLocal(vertex))
	}
	rasterizer.ClosePath()
	rasterizer.Draw(c.picture, bounds, fill.toImage(), image.Point{})
}

func (c canvas) fillEllipse(fill hexColor, center point, radiusX, radiusY float64) {
	c.fillWavyEllipse(fill, center, radiusX, radiusY, 0)
}

// fillWavyEllipse varies the radius by the fraction amplitude, for stains and puddles.
func (c canvas) fillWavyEllipse(fill hexColor, center point, radiusX, radiusY, amplitude float64) {
	vertices := make([]point, ellipseSegments)
	for index := range vertices {
		angle := 2 * math.Pi * float64(index) / ellipseSegments
		scale := 1 + amplitude*(math.Sin(3*angle+1)+0.6*math.Sin(5*angle))
		vertices[index] = point{center.x + radiusX*scale*math.Cos(angle), center.y + radiusY*scale*math.Sin(angle)}
	}
	c.fillPolygon(fill, vertices)
}

func (c canvas) strokePolyline(stroke hexColor, width float64, vertices []point) {
	for index, end := range vertices[1:] {
		start := vertices[index]
		scale := width / 2 / math.Hypot(end.x-start.x, end.y-start.y)
		offsetX, offsetY := (start.y-end.y)*scale, (end.x-start.x)*scale
		c.fillPolygon(stroke, []point{
			{start.x + offsetX, start.y + offsetY}, {end.x + offsetX, end.y + offsetY},
			{end.x - offsetX, end.y - offsetY}, {start.x - offsetX, start.y - offsetY},
		})
	}
}
