FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags='-s -w' -o /larum-server ./cmd/larum-server

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /larum-server /larum-server
EXPOSE 8080
ENTRYPOINT ["/larum-server"]
CMD ["serve"]
