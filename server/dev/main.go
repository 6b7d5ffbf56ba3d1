// Command dev runs the server with stand-in gateways, an adjustable clock and sample data.
// `npm run dev` starts it.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"net"
	"os"
	"os/signal"
	"syscall"

	"larum.app/server/dev/sample"
)

type options struct {
	port                 string
	lanHost              string
	sampleDataPath       string
	hasTemporaryDatabase bool
}

func main() {
	var options options
	flag.StringVar(&options.port, "port", "8080", "port to listen on")
	flag.StringVar(&options.lanHost, "lan-host", "", "address of this machine on the local network; if empty, only loopback is served")
	flag.StringVar(&options.sampleDataPath, "sample-data", "", "path of the sample data file")
	flag.BoolVar(&options.hasTemporaryDatabase, "temporary-database", false, "create a separate database, and drop it on exit")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM, syscall.SIGHUP)
	err := runServer(ctx, options)
	isInterrupted := ctx.Err() != nil
	stop()
	if err != nil && !isInterrupted {
		fmt.Fprintln(os.Stderr, "server:", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, options options) (err error) {
	data, err := sample.LoadData(options.sampleDataPath)
	if err != nil {
		return err
	}
	database, err := parseDatabaseURL(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	if err != nil {
		return err
	}

	listenHost, publicHost := "127.0.0.1", "127.0.0.1"
	if options.lanHost != "" {
		listenHost, publicHost = "", options.lanHost
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(listenHost, options.port))
	if err != nil {
		return fmt.Errorf("%w; set LARUM_DEV_PORT to use other ports", err)
	}

	if options.hasTemporaryDatabase {
		// This process holds the port, so a database of this name is left from a killed run.
		database.name += "_temporary_" + options.port
		if err := database.dropIfPresent(ctx); err != nil {
			return err
		}
		defer func() { err = errors.Join(err, database.dropIfPresent(context.WithoutCancel(ctx))) }()
	}
	if err := database.createIfMissing(ctx); err != nil {
		return err
	}
	server := devServer{databaseURL: database.formatPoolURL(), publicURL: "http://" + net.JoinHostPort(publicHost, options.port)}
	return server.prepareAndServe(ctx, data, listener)
}
